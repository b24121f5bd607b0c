export const search = {
  title: 'Search',
  placeholders: {
    animals: 'Search animals',
    people: 'Search animals and people',
    cases: 'Search animals, people and cases',
  },
  types: { animal: 'Animals', person: 'People', case: 'Cases' },
  seeMore: {
    animal: 'See all matching animals',
    person: 'See all matching people',
    case: 'See all matching cases',
  },
  resultsFor: 'Results for “{{search}}”',
  promptTitle: 'Who are you looking for?',
  promptAnimals: 'Type part of a name, an animal ID or a microchip number.',
  promptPeople: 'Type part of a name, an animal ID, a microchip, a phone number or an email address.',
};
