/** Made on first use, since it takes long enough to delay a launch. */
let numbers: Intl.NumberFormat | undefined;

export function formatCount(count: number): string {
  if (count < 1000) return String(count);
  return (numbers ??= new Intl.NumberFormat('en-US')).format(count);
}

/** "1 yard", "1,200 yards". */
export function countOf(count: number, noun: string, plural: string = `${noun}s`): string {
  return `${formatCount(count)} ${count === 1 ? noun : plural}`;
}

/** "1998 Honda Civic". */
export function vehicleTitle(vehicle: { year: number; make: string; model: string }): string {
  return `${vehicle.year} ${vehicle.make} ${vehicle.model}`;
}

/** "January 31, 2024" or as the device writes dates, in its zone unless another is given. */
export function dateInWords(time: number, timeZone?: string): string {
  const parts = { day: 'numeric', month: 'long', year: 'numeric' } as const;
  return new Intl.DateTimeFormat(undefined, { ...parts, timeZone }).format(time);
}

/** "Friday 9:40 PM", or as the device writes it. */
export function timeInWords(time: number): string {
  const parts = { weekday: 'long', hour: 'numeric', minute: '2-digit' } as const;
  return new Intl.DateTimeFormat(undefined, parts).format(time);
}
