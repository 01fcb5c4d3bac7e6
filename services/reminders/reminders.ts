export interface Reminder {
  simulationId: string;
  /** Milliseconds since the epoch. */
  triggerAt: number;
  title: string;
  body: string;
}

/** Local notifications. channelName is the name that Android's settings show for them. */
export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it. Resolves to whether notifications may be shown. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Makes `reminders` the only scheduled ones. It never prompts for permission. */
  replaceReminders(reminders: readonly Reminder[], channelName: string): Promise<void>;
  /** Removes the reminders that are already shown in the notification centre. */
  dismissDelivered(): Promise<void>;
  /** Also reports the reminder that launched the app. Returns a function that unsubscribes. */
  addOpenListener(listener: (simulationId: string) => void): () => void;
}
