import type {
  Endpoint,
  EndpointArgument,
  EndpointResult,
} from '../../api/endpointTypes';
import { patchQuery, type QueryPatch } from './queryPatch';

export interface WriteHeaders {
  'Idempotency-Key': string;
  'Occurred-At': string;
  /** Lets the server measure the device clock's error and correct `Occurred-At`. */
  'Sent-At'?: string;
}

/** An endpoint that the server applies once per `Idempotency-Key`. */
export interface WriteEndpoint extends Endpoint {
  Types: { QueryArg: WriteHeaders; ResultType: unknown };
}

export type WriteArgument<Target extends WriteEndpoint> = Omit<
  EndpointArgument<Target>,
  keyof WriteHeaders
>;

export interface WriteDefinition<Argument = unknown, Result = unknown> {
  endpointName: string;
  /**
   * Returns the write's effect on cached reads. While the write is queued, `result` is undefined and the
   * patches are laid over the cache. On success they are applied to it, with `result`. A patch may meet
   * data that already has the write, so it should be idempotent.
   */
  getPatches?(argument: Argument, result: Result | undefined): QueryPatch[];
  /** Returns the typed input to restore as a draft if the server rejects the write. */
  getDraft?(argument: Argument): { key: string; value: unknown } | undefined;
  /** Tags to refetch on success, besides the endpoint's own. */
  invalidatedTags?: string[];
  isDocument?: boolean;
}

export function defineWrite<Target extends WriteEndpoint>(
  endpoint: Target,
  options: Omit<
    WriteDefinition<WriteArgument<Target>, EndpointResult<Target>>,
    'endpointName' | 'isDocument'
  > = {},
): WriteDefinition<WriteArgument<Target>, EndpointResult<Target>> {
  return { ...options, endpointName: endpoint.name };
}

export interface DocumentArgument<Content = unknown> {
  body: { content: Content; baseRevision: number };
}

export interface DocumentEndpoint extends Endpoint {
  Types: { QueryArg: void; ResultType: { content: unknown; revision: number } };
}

export interface DocumentDefinition<Query extends DocumentEndpoint> {
  query: Query;
  write: WriteDefinition<
    DocumentArgument<EndpointResult<Query>['content']>,
    EndpointResult<Query>
  >;
}

/** Defines a user's single revisioned document, read by `query` and saved by `saveEndpoint`. */
export function defineDocument<Query extends DocumentEndpoint>(
  query: Query,
  saveEndpoint: WriteEndpoint,
): DocumentDefinition<Query> {
  return {
    query,
    write: {
      endpointName: saveEndpoint.name,
      isDocument: true,
      getPatches: ({ body }, result) => [
        patchQuery<DocumentEndpoint>(query, undefined, saved => {
          Object.assign(
            saved,
            result ?? { content: body.content, revision: body.baseRevision },
          );
        }),
      ],
    },
  };
}
