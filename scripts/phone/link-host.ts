import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../run.ts';

/** Tells both systems that links to this host belong to the app. */
export function writeLinkHost({ hostname }: URL): void {
  writeFileSync(
    join(ROOT, 'android/app/src/main/res/values/link_host.xml'),
    `<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="link_host" translatable="false">${hostname}</string>
</resources>
`,
  );
  writeFileSync(
    join(ROOT, 'ios/App/App/App.entitlements'),
    `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE plist PUBLIC "-//Apple//DTD PLIST 1.0//EN" "http://www.apple.com/DTDs/PropertyList-1.0.dtd">
<plist version="1.0">
<dict>
	<key>com.apple.developer.associated-domains</key>
	<array>
		<string>applinks:${hostname}</string>
	</array>
</dict>
</plist>
`,
  );
}
