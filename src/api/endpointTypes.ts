import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';

/** An entry of a generated API's `endpoints`. */
export interface Endpoint {
  name: string;
  Types: { QueryArg: unknown; ResultType: unknown };
}

export type EndpointArgument<Target extends Endpoint> =
  Target['Types']['QueryArg'];
export type EndpointResult<Target extends Endpoint> =
  Target['Types']['ResultType'];

/** Returns the key under which the response to `endpoint` with `argument` is cached. */
export function getCacheKey(endpoint: Endpoint, argument: unknown): string {
  const serializerInput = { endpointName: endpoint.name, queryArgs: argument };
  return defaultSerializeQueryArgs(
    serializerInput as Parameters<typeof defaultSerializeQueryArgs>[0],
  );
}
