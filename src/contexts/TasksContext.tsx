import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {createAppTasks, type AppTasks} from '../tasks/createAppTasks';
import {useServices} from './ServicesContext';

const TasksContext = createContext<AppTasks | null>(null);

export function TasksProvider({children}: PropsWithChildren): ReactNode {
  const services = useServices();
  const [tasks, setTasks] = useState<AppTasks | null>(null);

  // The tasks subscribe to services, so they are created in an effect.
  useEffect(() => {
    const appTasks = createAppTasks(services);
    setTasks(appTasks);
    appTasks.launchApp();
    return appTasks.dispose;
  }, [services]);

  return tasks && <TasksContext value={tasks}>{children}</TasksContext>;
}

export function useTasks(): AppTasks {
  const tasks = useContext(TasksContext);
  if (!tasks) {
    throw new Error('useTasks was called outside a TasksProvider');
  }
  return tasks;
}
