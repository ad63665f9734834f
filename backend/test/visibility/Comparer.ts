import { deepStrictEqual } from "node:assert";

import { api, createNotFoundError, type RouteDefinition, type UntypedRouteInput } from "@moonthread/core";

import type { ModelUser } from "./model";

export interface Tally {
  requestCount: number;
  /** One comparison is one viewer's verdict on one record through one path. */
  comparisonCount: number;
}

const { code, message } = createNotFoundError();
const NOT_FOUND_RESPONSE = { status: 404, body: { error: { code, message } } };

/** Compares what the server tells one viewer with what the model expects, and throws at the first difference. */
export class Comparer {
  constructor(
    readonly viewer: ModelUser,
    private readonly tally: Tally,
  ) {}

  compareValues(label: string, actual: unknown, expected: unknown, comparisonCount = 1) {
    this.tally.comparisonCount += comparisonCount;
    const detail = `expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`;
    deepStrictEqual(actual, expected, `${label} as ${this.viewer.nickname}: ${detail}`);
  }

  sendRequest(route: RouteDefinition, input: UntypedRouteInput = {}) {
    this.tally.requestCount++;
    return this.viewer.client.request(route, input);
  }

  async readAllPages<Item>(route: RouteDefinition, input: UntypedRouteInput = {}): Promise<Item[]> {
    const { status, body } = await this.sendRequest(route, input);
    this.compareValues(`status of ${route.path}`, status, 200, 0);
    if (body.nextCursor === null) return body.items;
    const nextInput = { ...input, query: { ...input.query, cursor: body.nextCursor } };
    return [...body.items, ...(await this.readAllPages<Item>(route, nextInput))];
  }

  /** The list must hold exactly those of `records` that pass `isExpected`. */
  async compareList<Item extends { id: string }>(
    [route, input]: [RouteDefinition, UntypedRouteInput?],
    records: Item[],
    isExpected: (record: Item) => boolean,
    idField = "id",
  ) {
    const items = await this.readAllPages<Record<string, string>>(route, input);
    const actualIds = items.map((item) => item[idField]).sort();
    const expectedIds = records.filter(isExpected).map((record) => record.id);
    this.compareValues(`${route.path} ${JSON.stringify(input)}`, actualIds, expectedIds.sort(), records.length);
  }

  /** The response must have `expectedFields`; when that is false, it must be the standard 404. Returns the body. */
  async compareRecord([route, input]: [RouteDefinition, UntypedRouteInput?], expectedFields: object | false) {
    const response = await this.sendRequest(route, input);
    const label = `${route.path} ${JSON.stringify(input)}`;
    if (!expectedFields) return this.compareValues(label, response, NOT_FOUND_RESPONSE);
    const actualFields = Object.fromEntries(Object.keys(expectedFields).map((name) => [name, response.body[name]]));
    this.compareValues(label, [response.status, actualFields], [200, expectedFields]);
    return response.body;
  }

  /** Checks a fresh link, and the link that the viewer has held since they first saw the file. */
  async compareFile(objectKey: string, isVisible: boolean) {
    const { heldLinks } = this.viewer;
    const link = await this.compareRecord([api.getMediaLink, { params: { objectKey } }], isVisible && {});
    if (link && !heldLinks.has(objectKey)) heldLinks.set(objectKey, link.url);
    const heldUrl = heldLinks.get(objectKey);
    if (!heldUrl) return;
    this.tally.requestCount++;
    const response = await fetch(heldUrl);
    await response.arrayBuffer();
    this.compareValues(`held link of ${objectKey}`, response.status, isVisible ? 200 : 404);
  }
}
