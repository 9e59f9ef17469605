export const CLOUD_SHAPES = ['cirrus', 'cumulus', 'bank', 'overcast'] as const;
export type CloudShape = (typeof CLOUD_SHAPES)[number];

/** In pixels. Every texture tiles horizontally. */
export const CLOUD_TEXTURE_SIZE = { width: 1280, height: 320 } as const;

/** Each shape has two opacity masks, which are tinted and drawn in this order. */
export const CLOUD_MASKS = ['shade', 'highlight'] as const;
export type CloudMask = (typeof CLOUD_MASKS)[number];
