// A replacement for `firebase/auth` in which `services.auth` is `{ setUser }` of the fake backend.
export const signInWithCustomToken = jest.fn();
export const signInWithCredential = jest.fn();
export const updateCurrentUser = async (auth, user) => auth.setUser(user);
export const signOut = async (auth) => auth?.setUser(null);

export class OAuthProvider {
  constructor(providerId) {
    this.credential = (fields) => ({ providerId, ...fields });
  }
}
