export const useLiveLink = () => null;
