type TaskExecutor = (body: object) => Promise<unknown>;

const executors = new Map<string, TaskExecutor>();

export function defineTask(taskName: string, executor: TaskExecutor) {
  executors.set(taskName, executor);
}

/** Runs a defined task as the system would. */
export function executeTask(taskName: string, body: object) {
  const executor = executors.get(taskName);
  if (!executor) throw new Error(`No task is defined with the name ${taskName}`);
  return executor({ data: null, error: null, ...body });
}
