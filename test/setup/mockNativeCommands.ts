// The test renderer has no native views, so a view command, such as the one
// that moves a picker wheel, would log an error.
jest.mock('react-native/Libraries/Utilities/codegenNativeCommands', () => ({
  __esModule: true,
  default: ({supportedCommands}: {supportedCommands: string[]}) =>
    Object.fromEntries(supportedCommands.map(name => [name, jest.fn()])),
}));
