export const GoogleSignin = {
  clearCachedAccessToken: jest.fn(),
  configure: jest.fn(),
  getTokens: jest.fn(),
  hasPlayServices: jest.fn(),
  hasPreviousSignIn: jest.fn(),
  signIn: jest.fn(),
  signInSilently: jest.fn(),
  signOut: jest.fn(),
};

export const googleSignInModule = {
  GoogleSignin,
  isErrorWithCode: error => 'code' in error,
};
