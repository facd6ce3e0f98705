import type { ArcadeCareer, ArcadePay } from '../api/generated/arcadeApi';

export type CareerWithPay = ArcadeCareer & { pay: ArcadePay };

/** The server sends `pay` for one measure only, so any two of the results are comparable. */
export function filterCareersWithPay(
  careers: readonly ArcadeCareer[],
): CareerWithPay[] {
  return careers.filter(
    (career): career is CareerWithPay => career.pay !== null,
  );
}
