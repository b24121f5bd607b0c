// Invented values for the demo shelter and the benchmark data sets.

export const GIVEN_NAMES = (
  'Aisha Alan Amara Andrés Beth Caleb Carmen Chloe Darius Elena Eli Farah Felix Grace Hiro Imani Isaac Jonah José Kara ' +
  'Leah Liam Linh Łukasz Maya Miles Nadia Noah Olivia Omar Paula Quinn Ravi Rosa Sam Sofia Theo Uma Victor Zoë'
).split(' ');

export const FAMILY_NAMES = (
  'Abbott Alvarez Baker Bennett Brooks Campbell Castillo Dawson Diaz Ellis Fischer Foster García Haddad Hughes Ito Jensen ' +
  "Kaur Kim Kowalski Larsen Mbeki Morgan Nguyễn Novak O'Malley Park Patel Ramos Rossi Santos Shah Sullivan Turner Walsh Young"
).split(' ');

export const STREET_NAMES = [
  'Alder Street',
  'Bridge Road',
  'Cedar Avenue',
  'Fern Way',
  'Mill Lane',
  'Ridge Drive',
  'River Road',
];
