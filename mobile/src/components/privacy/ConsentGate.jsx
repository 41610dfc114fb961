export const ConsentGate = ({ children }) => children;
