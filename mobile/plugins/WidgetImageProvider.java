package com.hopword.widget;

import android.Manifest;
import android.content.Intent;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.ParcelFileDescriptor;
import com.reactnativeandroidwidget.RNWidgetImageProvider;
import java.io.FileNotFoundException;

/** Serves the widget's rendered image, which shows the team's links, to widget hosts only. */
public class WidgetImageProvider extends RNWidgetImageProvider {
  @Override
  public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
    if (!isSystemWidgetHost() && !isDefaultLauncher()) {
      throw new FileNotFoundException("The calling package is not a widget host");
    }
    return super.openFile(uri, mode);
  }

  private boolean isSystemWidgetHost() {
    int result = getContext().checkCallingPermission(Manifest.permission.BIND_APPWIDGET);
    return result == PackageManager.PERMISSION_GRANTED;
  }

  private boolean isDefaultLauncher() {
    Intent homeIntent = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
    PackageManager packageManager = getContext().getPackageManager();
    ResolveInfo launcher =
        packageManager.resolveActivity(homeIntent, PackageManager.MATCH_DEFAULT_ONLY);
    return launcher != null && launcher.activityInfo.packageName.equals(getCallingPackage());
  }
}
