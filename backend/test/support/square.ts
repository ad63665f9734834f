import { randomUUID } from "node:crypto";

import {
  api,
  type Page,
  type RouteDefinition,
  type RouteResponse,
  type UntypedRouteInput,
  type Visibility,
} from "@moonthread/core";

import { createMemory } from "./memories";
import type { TestClient } from "./TestClient";

interface Identified {
  id: string;
}

type PageItem<Route> = RouteResponse<Route> extends Page<infer Item> ? Item : never;

/** The input of a route whose only parameter is `:id`. */
export function withId({ id }: Identified) {
  return { params: { id } };
}

export function postMemory(author: TestClient, text = "A memory", visibility: Visibility = "public") {
  return createMemory(author, { text, visibility });
}

export async function setMemoryVisibility(author: TestClient, memory: Identified, visibility: Visibility) {
  const { version } = await author.call(api.getMemory, withId(memory));
  return author.call(api.updateMemory, { ...withId(memory), body: { version, visibility } });
}

export function postComment(writer: TestClient, memory: Identified, text = "A comment", parent?: Identified) {
  return writer.call(api.createComment, {
    ...withId(memory),
    body: { clientId: randomUUID(), text, parentId: parent?.id },
  });
}

/** Follows a list's cursors to its end. */
export async function listAllItems<Route extends RouteDefinition>(
  client: TestClient,
  route: Route,
  input: UntypedRouteInput = {},
) {
  const items: PageItem<Route>[] = [];
  let cursor = input.query?.cursor;
  do {
    const { status, body } = await client.request(route, { ...input, query: { ...input.query, cursor } });
    if (status !== 200) throw new Error(`${route.path} answered ${status}`);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
