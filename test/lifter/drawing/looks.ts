/** 0xRRGGBB. */
export type Colour = number;

export type Look = Record<
  "skin" | "hair" | "singlet" | "trim" | "shoes" | "wall" | "band",
  Colour
> & { bun: boolean };

const LOOKS: Look[] = [
  {
    skin: 0xe0a880,
    hair: 0x33221a,
    singlet: 0x22407a,
    trim: 0xf2f2ee,
    shoes: 0xf2f2ee,
    wall: 0xa9adb2,
    band: 0x5c7f86,
    bun: false,
  },
  {
    skin: 0xf0c2a2,
    hair: 0x7a4422,
    singlet: 0xa3243b,
    trim: 0xf2f2ee,
    shoes: 0x2c2f38,
    wall: 0xb7b0a4,
    band: 0x6d7686,
    bun: true,
  },
  {
    skin: 0x96613f,
    hair: 0x17120f,
    singlet: 0x17705c,
    trim: 0xf3c94a,
    shoes: 0xd8452f,
    wall: 0xc2c6c4,
    band: 0x8496b0,
    bun: false,
  },
  {
    skin: 0xc48c62,
    hair: 0x1d1615,
    singlet: 0x4d3490,
    trim: 0xc9f24d,
    shoes: 0xf2f2ee,
    wall: 0xa5b0a6,
    band: 0x74797f,
    bun: true,
  },
];

export function lookNumbered(index: number): Look {
  const look = LOOKS[index % LOOKS.length];
  if (!look) throw new Error(`A look is a whole number from 0, not ${index}.`);
  return look;
}
