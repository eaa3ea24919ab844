export function describeSlowMotion(slowMotionFactor: number): string {
  return slowMotionFactor > 1
    ? `${Number(slowMotionFactor.toFixed(2))}× slow motion`
    : 'Normal speed';
}
