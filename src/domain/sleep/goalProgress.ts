const MAX_STAR_COUNT = 10;

export interface GoalProgress {
  /** 0 to 1. */
  progress: number;
  starCount: number;
}

export function calculateGoalProgress(durationMin: number, goalMin: number): GoalProgress {
  const countedMin = Math.min(durationMin, goalMin);
  return {
    progress: countedMin / goalMin,
    starCount: Math.floor((countedMin * MAX_STAR_COUNT) / goalMin),
  };
}
