export function listDurationOptions(durationsSec: number[]): { value: number; label: string }[] {
  return durationsSec.map(value => ({ value, label: `${value} s` }));
}
