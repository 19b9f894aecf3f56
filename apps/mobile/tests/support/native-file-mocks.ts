// Import this first in a unit test of the file adapters. Each test supplies the native replies.

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/var/app/Documents',
  TemporaryDirectoryPath: '/var/app/tmp',
  appendFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  hash: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  isErrorWithCode: (error) => 'code' in error,
  pick: jest.fn(),
  pickDirectory: jest.fn(),
  releaseLongTermAccess: jest.fn(),
  saveDocuments: jest.fn(),
}));

export const nativeFs = jest.requireMock('@dr.pogodin/react-native-fs');
export const picker = jest.requireMock('@react-native-documents/picker');
export const coordinatedFiles = {
  openBookmark: jest.fn(),
  duplicateFile: jest.fn(),
  removeFile: jest.fn(),
};
export const diskFlush = { flushPaths: jest.fn() };
export const documentAccess = {
  createDocument: jest.fn(),
  listDocuments: jest.fn(),
  listPersistedUris: jest.fn(),
  persistReadGrants: jest.fn(),
  takeIncomingUris: jest.fn(),
};
export const fileAccess = {
  cp: jest.fn(),
  getConstants: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
};

const { TurboModuleRegistry } = jest.requireActual('react-native');
const turboModules = {
  CoordinatedFiles: coordinatedFiles,
  DiskFlush: diskFlush,
  DocumentAccess: documentAccess,
  FileAccess: fileAccess,
};
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => turboModules[name] ?? TurboModuleRegistry.get(name));

export function createNativeError(code: string, message: string, name = 'Error') {
  return Object.assign(new Error(message), { code, name });
}

beforeEach(() => {
  const members = [nativeFs, picker, ...Object.values(turboModules)].flatMap(Object.values);
  for (const mock of members.filter(jest.isMockFunction)) mock.mockReset();
  nativeFs.getFSInfo.mockResolvedValue({ freeSpace: 1e9 });
  documentAccess.listPersistedUris.mockResolvedValue([]);
});
