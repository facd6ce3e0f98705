export const envelopePalette = {
  back: '#E6D3B3',
  side: '#F7EBD5',
  front: '#FFF4E0',
  flap: '#FFF9F0',
  crease: '#D9C4A0',
  sealLight: '#FF7A90',
  sealDark: '#C42D5C',
} as const;
