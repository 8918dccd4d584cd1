/** "1×", "1.25×". */
export function formatSpeed(speed: number): string {
  return `${Number(speed.toFixed(2))}×`;
}

/** "4:01", "1:02:15". */
export function formatTimecode(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padTwoDigits(Math.floor(totalSec) % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
