// Checks android/ and ios/ as far as is possible without either SDK. Nothing
// here compiles native code.
import './nativeChecks/android.mjs';
import './nativeChecks/ios.mjs';
import './nativeChecks/linking.mjs';
