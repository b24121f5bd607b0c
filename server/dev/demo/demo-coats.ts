import type { Portrait } from './demo-photos.ts';

export interface Coat extends Portrait {
  colour: string;
}

export const DOG_COATS = {
  beagle: { colour: 'Tan and white', fileName: 'dog-beagle' },
  blackTan: { colour: 'Black and tan', fileName: 'dog-black-tan' },
  blue: { colour: 'Blue and white', fileName: 'dog-blue' },
  chocolate: { colour: 'Chocolate', fileName: 'dog-chocolate' },
  golden: { colour: 'Golden', fileName: 'dog-golden' },
  husky: { colour: 'Grey and white', fileName: 'dog-husky' },
  red: { colour: 'Red and cream', fileName: 'dog-red' },
  whitePatch: { colour: 'White and tan', fileName: 'dog-white-patch' },
  blackWhite: {
    colour: 'Black and white',
    fileName: 'dog-beagle',
    recolouring: { '#C27A3E': '#55504F', '#7A4623': '#2F2B2B' },
  },
  cream: {
    colour: 'Cream',
    fileName: 'dog-golden',
    recolouring: { '#E5A95B': '#EDD5A8', '#C48236': '#D4B077', '#FBE6C2': '#FFF8EA' },
  },
  fawn: {
    colour: 'Fawn and white',
    fileName: 'dog-blue',
    recolouring: { '#8C909B': '#C99B68', '#6C707B': '#A57747' },
  },
  sable: {
    colour: 'Sable',
    fileName: 'dog-red',
    recolouring: { '#DB8443': '#8A6644', '#C66F30': '#54402E', '#FFF4E4': '#E6C395' },
  },
} satisfies Record<string, Coat>;

export const CAT_COATS = {
  black: { colour: 'Black', fileName: 'cat-black' },
  brownTabby: { colour: 'Brown tabby', fileName: 'cat-brown-tabby' },
  calico: { colour: 'Calico', fileName: 'cat-calico' },
  ginger: { colour: 'Ginger tabby', fileName: 'cat-ginger' },
  greyTabby: { colour: 'Grey tabby', fileName: 'cat-grey-tabby' },
  tuxedo: { colour: 'Black and white', fileName: 'cat-tuxedo' },
  blue: {
    colour: 'Blue',
    fileName: 'cat-black',
    recolouring: { '#2F2C31': '#717C8C', '#4A464E': '#939DAB' },
  },
  cream: {
    colour: 'Cream tabby',
    fileName: 'cat-ginger',
    recolouring: { '#EC9B4B': '#E9C79A', '#CC7526': '#CFA267' },
  },
  greyWhite: {
    colour: 'Grey and white',
    fileName: 'cat-tuxedo',
    recolouring: { '#34302F': '#878C94', '#D9544D': '#3772D0' },
  },
} satisfies Record<string, Coat>;

export const RABBIT_COATS = {
  fawn: { colour: 'Fawn', fileName: 'rabbit-fawn' },
  white: { colour: 'White', fileName: 'rabbit-white' },
  grey: { colour: 'Grey', fileName: 'rabbit-fawn', recolouring: { '#CFA982': '#969AA3' } },
} satisfies Record<string, Coat>;
