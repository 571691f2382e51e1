import { useEffect, useReducer, type ComponentType, type ReactElement } from 'react';
import { orNotify } from '@/stores/noticeStore';

export type Deferred<Props> = ComponentType<Props> & { preload(): Promise<unknown> };

/** A component whose code loads on first use. React.lazy would hold it back for up to 300 ms after that. */
export function deferred<Props extends object>(load: () => Promise<ComponentType<Props>>): Deferred<Props> {
  let Loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<unknown> => (Loaded ??= await load());

  function Waiting(props: Props): ReactElement | null {
    const [, redraw] = useReducer(() => true, false);
    const isWaiting = !Loaded;
    useEffect(() => {
      if (isWaiting) void orNotify('load_failed', preload).then(redraw);
    }, [isWaiting]);
    return Loaded ? <Loaded {...props} /> : null;
  }
  return Object.assign(Waiting, { preload });
}
