import { formatInstant, type Person } from "@moonthread/core/base";

import { formatCount } from "@/utils/format";

export function describeRelation(person: Person): string | undefined {
  if (person.isPartner) return "Your partner";
  return person.followsMe ? "Follows you" : undefined;
}

/** The line under a nickname, which tells namesakes apart. */
export function describePerson(person: Person): string {
  const summary = describeRelation(person) ?? formatCount(person.followerCount, "follower");
  return `${summary} · Joined ${formatInstant(person.createdAt, "D MMM YYYY")}`;
}
