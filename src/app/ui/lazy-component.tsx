import { type ComponentType, useState } from 'react';
import { useAsyncValue } from '../data/use-async-value';

/**
 * Splits a component into its own browser chunk. Unlike `React.lazy`, a preloaded one renders at once, without the
 * 300 ms for which React holds a Suspense fallback.
 */
export function createLazyComponent<Props extends object>(importComponent: () => Promise<ComponentType<Props>>) {
  let LoadedComponent: ComponentType<Props> | undefined;

  async function preloadModule(): Promise<void> {
    LoadedComponent = await importComponent();
  }

  function DeferredComponent(props: Props) {
    useAsyncValue(preloadModule);
    return LoadedComponent ? <LoadedComponent {...props} /> : null;
  }

  function LazyComponent(props: Props) {
    // Chosen once: a change of element type would reset the component's state.
    const [Component] = useState<ComponentType<Props>>(() => LoadedComponent ?? DeferredComponent);
    return <Component {...props} />;
  }

  return Object.assign(LazyComponent, { preloadModule });
}
