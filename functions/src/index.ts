export * from './chat/endpoints';
export * from './office/endpoints';
export * from './sheets/endpoints';
