/** Removes floating-point noise, so that 3.0 mg/dL converted to SI and back is exactly 3. */
export function snap(value: number): number {
  return Number(value.toFixed(9)) + 0;
}

/** Half away from zero, and never −0. `toFixed` and a bare `Math.round` both miss ties. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return (Math.sign(value) * Math.floor(snap(Math.abs(value) * scale) + 0.5)) / scale + 0;
}

export function decimalsOf(value: number): number {
  return value.toFixed(9).replace(/0+$/, '').split('.')[1]?.length ?? 0;
}
