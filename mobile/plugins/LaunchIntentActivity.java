package com.hopword.launch;

import android.content.Intent;
import android.os.Bundle;
import com.facebook.react.ReactActivity;
import expo.modules.shareintent.ExpoShareIntentSingleton;

/**
 * Hands each deep link and share to JavaScript exactly once. Android recreates an activity with the
 * intent that first launched it, and delivers a newer intent before JavaScript can listen for it.
 */
public abstract class LaunchIntentActivity extends ReactActivity {
  private boolean hasResumed = false;

  // Not onCreate, to which MainActivity passes null in place of savedInstanceState.
  @Override
  protected void onPostCreate(Bundle savedInstanceState) {
    super.onPostCreate(savedInstanceState);
    int historyFlag = getIntent().getFlags() & Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY;
    if (savedInstanceState != null || historyFlag != 0) {
      setLaunchIntent(Intent.makeMainActivity(getComponentName()));
    }
  }

  @Override
  public void onNewIntent(Intent intent) {
    if (hasResumed) {
      super.onNewIntent(intent);
    } else {
      setLaunchIntent(intent);
    }
  }

  @Override
  protected void onResume() {
    super.onResume();
    hasResumed = true;
  }

  /** Sets what `Linking.getInitialURL` and `getShareIntent` read. */
  private void setLaunchIntent(Intent intent) {
    setIntent(intent);
    ExpoShareIntentSingleton.INSTANCE.setIntent(intent);
  }
}
