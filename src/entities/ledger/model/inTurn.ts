import {Mutex} from 'es-toolkit';

/** Makes a function that runs the tasks given to it one after the other. */
export function inTurn(): <T>(task: () => Promise<T>) => Promise<T> {
  const mutex = new Mutex();
  return task =>
    mutex
      .acquire()
      .then(task)
      .finally(() => mutex.release());
}
