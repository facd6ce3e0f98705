const PENCE_PER_POUND = 100;
const priceFormat = new Intl.NumberFormat('en-GB', {
  style: 'currency',
  currency: 'GBP',
});

export function formatPence(pence: number): string {
  return priceFormat.format(pence / PENCE_PER_POUND);
}
