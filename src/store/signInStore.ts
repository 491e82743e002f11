import { useStore } from 'zustand';
import type { SignInState } from '../data/session/codeEntry';
import { client } from './clientStore';

export function useSignInStore<Part>(select: (state: SignInState) => Part): Part {
  return useStore(client().session.codeEntry.state, select);
}
