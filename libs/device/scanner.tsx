import { atom, createStore, useAtomValue } from 'jotai';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { asFailure, ScannerFailure } from '@/libs/scan/worker/failure';
import type { OnLost } from '@/libs/scan/worker/protocol';
import { createScanQueue, type ScanQueue } from '@/libs/scan/worker/queue';

import type { DrawEngine } from './drawing/tasks';
import type { PageRole } from './scanner-bridge';
import { scannerFiles } from './scanner-files';
import ScannerPage from './scanner-page';
import { startInWebView, type ScannerView } from './scanner-view';

const store = createStore();
const viewsAtom = atom<Record<PageRole, ScannerView | null>>({ scanning: null, drawing: null });

const showAs =
  (role: PageRole) =>
  (view: ScannerView | null): void =>
    store.set(viewsAtom, (views) => ({ ...views, [role]: view }));

/** iOS 16.4 has WebAssembly's SIMD, but computes wrong results with it. */
function isSystemTooOld(): boolean {
  if (Platform.OS !== 'ios') return false;
  const [major = 0, minor = 0] = Platform.Version.split('.').map(Number);
  return major < 16 || (major === 16 && minor < 5);
}

export const scanner: ScanQueue = createScanQueue((onLost) => {
  if (isSystemTooOld()) throw new ScannerFailure('unavailable', 'The scanner needs iOS 16.5');
  return startInWebView('scanning', scannerFiles, showAs('scanning'), onLost);
});

/** Its drawings are JPEGs, as base64. */
export const startDrawingView = (onLost: OnLost): DrawEngine<string> =>
  startInWebView('drawing', scannerFiles, showAs('drawing'), onLost);

/** Tells the queue when the web view goes or cannot be rendered, which must not end the app. */
class Watch extends Component<PropsWithChildren<{ lose: OnLost }>, { isBroken: boolean }> {
  override state = { isBroken: false };

  static getDerivedStateFromError = (): { isBroken: boolean } => ({ isBroken: true });

  override componentDidCatch(error: Error): void {
    this.props.lose(asFailure(error));
  }

  override componentWillUnmount(): void {
    this.props.lose(new ScannerFailure('moved', 'The host was unmounted'));
  }

  override render(): ReactNode {
    return this.state.isBroken ? null : this.props.children;
  }
}

function WebView({ view: { role, job, actions, lose } }: { view: ScannerView }): ReactElement {
  // Expo would reload the page, but an Android web view is of no use once its process is gone.
  const onKilled = (): void =>
    lose(new ScannerFailure('killed', "The system ended the web view's process"));
  const dom = { onContentProcessDidTerminate: onKilled, onRenderProcessGone: onKilled };
  return (
    <View aria-hidden pointerEvents="none" style={styles.speck}>
      <ScannerPage role={role} job={job} {...actions} dom={{ ...dom, style: styles.page }} />
    </View>
  );
}

/**
 * Holds the web views while they are wanted. Mount one, beside the navigator: in a screen it
 * would start cold after every move, as from the camera to the editor.
 *
 * iOS suspends a web view that is in no window, as is all that a full-screen modal covers. The
 * overlay is a child of the window itself. Android's screens leave the root view attached.
 */
export function ScannerHost(): ReactElement {
  const views = Object.values(useAtomValue(viewsAtom, { store })).filter((view) => view !== null);
  const webViews = views.map((view) => (
    <Watch key={view.key} lose={view.lose}>
      <WebView view={view} />
    </Watch>
  ));
  if (Platform.OS !== 'ios') return <>{webViews}</>;
  // The overlay stays, because mounting one moves VoiceOver's focus.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {webViews}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  speck: { position: 'absolute', top: 0, left: 0, width: 1, height: 1 },
  page: { width: 1, height: 1 },
});
