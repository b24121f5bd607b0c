/** Cut-out portraits for sign-in, empty states and species choices. Never shown as an animal's photo. */
export const ILLUSTRATIONS = {
  beagle: require('@assets/illustrations/dog-beagle.png') as number,
  goldenDog: require('@assets/illustrations/dog-golden.png') as number,
  husky: require('@assets/illustrations/dog-husky.png') as number,
  redDog: require('@assets/illustrations/dog-red.png') as number,
  calicoCat: require('@assets/illustrations/cat-calico.png') as number,
  gingerCat: require('@assets/illustrations/cat-ginger.png') as number,
  greyCat: require('@assets/illustrations/cat-grey-tabby.png') as number,
  tuxedoCat: require('@assets/illustrations/cat-tuxedo.png') as number,
  fawnRabbit: require('@assets/illustrations/rabbit-fawn.png') as number,
  whiteRabbit: require('@assets/illustrations/rabbit-white.png') as number,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
