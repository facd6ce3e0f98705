/** Card gradients keep white text above a contrast of 4.5. */
export const interestGradients = {
  realistic: ['#C2530F', '#7C2D4A'],
  investigative: ['#12805A', '#14506B'],
  artistic: ['#C42D7C', '#74258F'],
  social: ['#1173BC', '#2B4499'],
  enterprising: ['#7A4FE0', '#43289B'],
  conventional: ['#0E7C8C', '#27407F'],
} as const;
