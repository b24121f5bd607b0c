export const search = {
  title: 'Search',
  placeholders: { animals: 'Search animals', people: 'Search animals and people' },
  types: { animal: 'Animals', person: 'People' },
  seeMore: { animal: 'See all matching animals', person: 'See all matching people' },
  resultsFor: 'Results for “{{search}}”',
  promptTitle: 'Who are you looking for?',
  promptAnimals: 'Type part of a name, an animal ID or a microchip number.',
  promptPeople: 'Type part of a name, an animal ID, a microchip, a phone number or an email address.',
};
