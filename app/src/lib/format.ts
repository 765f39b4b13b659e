import { countryName } from "@sidejudge/core";
import { DateTime, Duration } from "luxon";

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
export function formatAgo(instant: string, now: DateTime = DateTime.now()): string {
  const then = DateTime.fromISO(instant, { zone: now.zone, locale: LOCALE });
  const elapsed = now.diff(then);
  if (elapsed.as("minutes") < 1) return "Just now";
  if (elapsed.as("hours") < 1) return `${Math.floor(elapsed.as("minutes"))} min ago`;
  if (elapsed.as("days") < 1) return `${Math.floor(elapsed.as("hours"))} h ago`;
  if (elapsed.as("weeks") < 1) return `${Math.floor(elapsed.as("days"))} d ago`;
  return then.toFormat(then.hasSame(now, "year") ? "d LLL" : "d LLL yyyy");
}

/** Minutes and seconds, as 1:05. */
export function formatClock(seconds: number): string {
  return Duration.fromObject({ seconds: Math.floor(seconds) }).toFormat("m:ss");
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
