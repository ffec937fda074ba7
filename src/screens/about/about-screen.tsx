import Constants from 'expo-constants';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BrandMark } from '@/components/brand-mark';
import { Card } from '@/components/card';
import { ExplanationRow } from '@/components/explanation-row';
import { Header } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { SectionHeader } from '@/components/section-header';
import { Column, Row } from '@/components/stack';
import { FULL_DISCLAIMER } from '@/ui/disclaimers';

export function AboutScreen(): ReactElement {
  return (
    <Screen header={<Header title="About" />}>
      <ScrollContent>
        <Card>
          <Row gap="lg">
            <BrandMark size={56} />
            <Column fill>
              <AppText variant="title">Stowline</AppText>
              <AppText color="textLow">Version {Constants.expoConfig?.version}</AppText>
            </Column>
          </Row>
        </Card>
        <Card>
          <ExplanationRow
            icon={TriangleAlert}
            tone="warning"
            title="Safety"
            text={FULL_DISCLAIMER}
          />
        </Card>
        <Card>
          <ExplanationRow
            icon={ShieldCheck}
            title="Privacy"
            text="Plans stay on this phone unless you export or share them. Stowline has no account, internet access, ads, analytics or cloud sync."
          />
        </Card>
        <View>
          <SectionHeader title="Licences" />
          <Card>
            <ExplanationRow
              icon={Type}
              tone="neutral"
              title="Archivo font"
              text="SIL Open Font License 1.1. Copyright 2020 The Archivo Project Authors."
            />
            <ExplanationRow
              icon={Shapes}
              tone="neutral"
              title="Lucide icons"
              text="ISC License. Copyright Lucide Icons and Contributors. Some derive from Feather: MIT License, copyright Cole Bemis."
            />
          </Card>
        </View>
      </ScrollContent>
    </Screen>
  );
}
