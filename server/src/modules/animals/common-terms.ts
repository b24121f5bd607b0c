import type { Species } from './animal-enums.ts';

// The suggestions that an organisation starts with, most common first.

function splitTerms(terms: string): string[] {
  return terms.split(/,\s+/);
}

export const COMMON_BREEDS: Record<Species, string[]> = {
  dog: splitTerms(`Mixed breed, Pit Bull mix, Labrador mix, Chihuahua, German Shepherd, Terrier mix, Husky, Beagle,
    Labrador Retriever, Golden Retriever, Border Collie, Australian Cattle Dog, Australian Shepherd, Boxer,
    Dachshund, Poodle, Rottweiler, Staffordshire Bull Terrier, American Bulldog, French Bulldog, Hound mix,
    Jack Russell Terrier, Yorkshire Terrier, Shih Tzu, Maltese, Pug, Pomeranian, Cocker Spaniel, Corgi,
    Great Pyrenees, Great Dane, Mastiff, Doberman Pinscher, Belgian Malinois, Greyhound, Lurcher, Schnauzer`),
  cat: splitTerms(`Shorthair, Medium hair, Longhair, Siamese, Maine Coon, Bengal, Persian, Ragdoll, Russian Blue,
    British Shorthair, Manx, Himalayan, Sphynx`),
  rabbit: splitTerms(
    'Mixed breed, Lop, Lionhead, Rex, Mini Rex, Dutch, Netherland Dwarf, New Zealand, Angora',
  ),
  small_mammal: splitTerms('Guinea pig, Hamster, Rat, Mouse, Ferret, Gerbil, Chinchilla, Hedgehog'),
  bird: splitTerms('Budgie, Cockatiel, Pigeon, Dove, Parrot, Conure, Lovebird, Finch, Canary'),
  reptile: splitTerms('Bearded dragon, Turtle, Tortoise, Gecko, Ball python, Corn snake, Iguana'),
  equine: splitTerms('Quarter Horse, Thoroughbred, Arabian, Pony, Miniature Horse, Donkey, Mule'),
  farm_animal: splitTerms('Chicken, Goat, Pig, Sheep, Duck, Goose, Cow, Alpaca'),
  other: [],
};

export const COMMON_COLOURS = splitTerms(
  'Black, White, Brown, Grey, Black and white, Brown and white, Cream',
);

export const SPECIES_COLOURS: Partial<Record<Species, string[]>> = {
  dog: splitTerms('Tan, Black and tan, Brindle, Tricolour, Golden, Chocolate, Red, Fawn, Blue, Merle, Sable'),
  cat: splitTerms('Brown tabby, Grey tabby, Ginger tabby, Calico, Tortoiseshell, Seal point, Blue'),
  equine: splitTerms('Bay, Chestnut, Palomino, Pinto, Roan, Dun'),
};
