export interface Observer<Value> {
  next(value: Value): void;
  /** Ends the subscription. */
  error(error: unknown): void;
}

export type Unsubscribe = () => void;
