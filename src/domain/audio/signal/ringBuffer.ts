/** Holds the most recent samples of a stream. Indices count from the stream's first sample. */
export interface RingBuffer {
  /** `samples` must not be longer than the capacity. */
  writeSamples(samples: Int16Array): void;
  getStartIndex(): number;
  getEndIndex(): number;
  /** Returns a copy, which is shorter than `length` if the range passes the end index. */
  readSamples(startIndex: number, length: number): Int16Array;
}

export function createRingBuffer(capacity: number): RingBuffer {
  const storage = new Int16Array(capacity);
  let endIndex = 0;
  return {
    writeSamples(samples) {
      const offset = endIndex % capacity;
      storage.set(samples.subarray(0, capacity - offset), offset);
      storage.set(samples.subarray(capacity - offset));
      endIndex += samples.length;
    },
    getStartIndex: () => Math.max(0, endIndex - capacity),
    getEndIndex: () => endIndex,
    readSamples(startIndex, length) {
      const samples = new Int16Array(Math.min(length, endIndex - startIndex));
      const offset = startIndex % capacity;
      const head = storage.subarray(offset, offset + samples.length);
      samples.set(head);
      samples.set(storage.subarray(0, samples.length - head.length), head.length);
      return samples;
    },
  };
}
