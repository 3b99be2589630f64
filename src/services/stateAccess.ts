/** How a service reads and updates the store that holds its state. */
export interface StateAccess<State> {
  getState: () => State;
  setState: (update: Partial<State>) => void;
}
