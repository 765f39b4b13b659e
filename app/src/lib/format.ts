import { countryName } from "@sidejudge/core";
import { DateTime } from "luxon";

/** The app's words are English, so its months are too. */
const LOCALE = "en-US";

/** The instant in its own UTC offset, so that a lift keeps the date it was lifted on. */
export function localMoment(instant: string): DateTime {
  return DateTime.fromISO(instant, { setZone: true, locale: LOCALE });
}

export function formatDay(instant: string): string {
  return localMoment(instant).toFormat("ccc d LLL yyyy");
}

/** How long ago, in a few letters. After a week, the date. */
export function formatAgo(
  instant: string,
  // Without a locale luxon asks the system for one, which takes long the first time.
  now: DateTime = DateTime.local({ locale: LOCALE }),
): string {
  const then = DateTime.fromISO(instant, { zone: now.zone, locale: LOCALE });
  const minutes = Math.floor((now.toMillis() - then.toMillis()) / 60_000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return "Just now";
  if (hours < 1) return `${minutes} min ago`;
  if (days < 1) return `${hours} h ago`;
  if (days < 7) return `${days} d ago`;
  return then.toFormat(then.year === now.year ? "d LLL" : "d LLL yyyy");
}

/** Minutes and seconds, as 1:05. */
export function formatClock(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, "0")}`;
}

export function formatDots(dots: number): string {
  return dots.toFixed(2);
}

/** A count that fits a small space, as 999, 1.2k or 3M. It never rounds up. */
export function formatCount(count: number): string {
  if (count < 1e3) return String(count);
  return count < 1e6 ? `${Math.floor(count / 1e2) / 10}k` : `${Math.floor(count / 1e5) / 10}M`;
}

/** A fraction as a percentage. It rounds down, so that 100% means done. */
export function formatProgress(fraction: number): string {
  return `${Math.floor(fraction * 100)}%`;
}

export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

/** Joins the parts that are there with middle dots. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

export function initialsOf(name: string): string {
  const letters = name.split(" ", 2).map(([first = ""]) => first);
  return letters.join("").toUpperCase();
}

export function formatPlace({ town, country }: { town?: string | null; country: string }): string {
  return joinDetails(town, countryName(country));
}
