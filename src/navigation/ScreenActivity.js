/** Native stacks keep a covered screen visible during transitions, so it is always rendered. */
export const ScreenActivity = ({ children }) => children;
