import { Fragment } from "react";
import { NavigationHeader, SectionLabel } from "../components/common/Headers";
import { InfoCard } from "../components/common/InfoCard";
import { Screen, ScreenBody } from "../components/common/Screen";
import { Text } from "../components/common/Text";
import { PRIVACY_SECTIONS } from "../components/settings/privacySections";

export function PrivacyScreen() {
  return (
    <Screen>
      <NavigationHeader title="Privacy" />
      <ScreenBody>
        <Text role="heading" variant="subtitle">
          Your tasks live on your phone
        </Text>
        {PRIVACY_SECTIONS.map(({ title, tone, items, footnote }) => (
          <Fragment key={title}>
            <SectionLabel>{title}</SectionLabel>
            {items.map((item) => (
              <InfoCard key={item.title} tone={tone} {...item} />
            ))}
            {footnote && (
              <Text variant="callout" color="secondaryText">
                {footnote}
              </Text>
            )}
          </Fragment>
        ))}
      </ScreenBody>
    </Screen>
  );
}
