declare module "fs-native-extensions" {
  /** Takes the operating system's exclusive lock on an open file, or returns false when it is held. */
  export function tryLock(fd: number): boolean;
}
