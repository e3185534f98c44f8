const listeners = new Set();

export const AppState = {
  currentState: 'active',
  addEventListener(_type, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export function setAppState(state) {
  AppState.currentState = state;
  for (const listener of [...listeners]) listener(state);
}
