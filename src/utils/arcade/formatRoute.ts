import type { RouteStep } from '../../api/generated/arcadeApi';

export function formatRoute(route: RouteStep[]): string {
  return route.map(({ label }) => label).join(' › ');
}
