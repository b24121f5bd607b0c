export const auth = {
  tagline: 'From intake to home.',
  email: 'Email',
  emailPlaceholder: 'you@yourshelter.org',
  password: 'Password',
  passwordHint: 'At least 8 characters.',
  signIn: 'Sign in',
  createOrganisationLink: 'Create an organisation',
  createOrganisationTitle: 'New organisation',
  createOrganisationIntro: 'You will be its first admin, and can add your team afterwards.',
  createOrganisation: 'Create organisation',
  organisationName: 'Shelter or rescue name',
  yourName: 'Your name',
};
