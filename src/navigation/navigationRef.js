// Navigation from outside a screen.
import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

/** Closes every stacked screen and shows tab `tabName`. */
export function openTab(tabName, params) {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: tabName, params }));
}
