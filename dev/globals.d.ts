declare module '*.css';

interface Window {
  /** Gives browser tests, the benchmark and the console the same controls as the panel. */
  simulator: import('./simulator/createSimulator').Simulator;
}
