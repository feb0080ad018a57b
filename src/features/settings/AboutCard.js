import { t } from "@lingui/core/macro";

import { Card } from "../../../components/Card";
import { Text } from "../../../components/Text";
import { version } from "../../../package.json";

export function AboutCard() {
  return (
    <Card title={t`About`}>
      <Text>{t`Groundnote stores nothing off the device. It has no account and no server, and the developer collects no user data.`}</Text>
      <Text>{t`The camera is used only when you take a photo. Surveys and photos are kept out of the gallery and out of the phone’s cloud backup, so a lost phone loses whatever was not exported or backed up to a file.`}</Text>
      <Text>{t`With an online base map, tile requests show that map’s server the area you view.`}</Text>
      <Text
        kind="small"
        tone="muted"
      >{t`Version ${version}. Set in Inter and JetBrains Mono, with Material Design Icons.`}</Text>
    </Card>
  );
}
