import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { CourseSubject } from '../../api/generated/coursesApi';
import { useRecentCourses } from '../../hooks/courses/useRecentCourses';
import type { QueryState } from '../../hooks/queryState';
import { spacing } from '../../theme/tokens';
import { ArtTile } from '../common/ArtTile';
import { Card } from '../common/Card';
import { Footnote } from '../common/Footnote';
import { RowCard } from '../common/RowCard';
import { ThemedText } from '../common/ThemedText';
import { SectionFallback } from '../feedback/SectionFallback';
import { Grid } from '../layout/Grid';
import { Section } from '../layout/Section';

interface CourseBrowserProps {
  subjects: QueryState<{ items: CourseSubject[] }>;
  onSelectSubject: (subjectCode: string) => void;
}

/** What the search screen offers before the student has typed or filtered. */
export function CourseBrowser({
  subjects,
  onSelectSubject,
}: CourseBrowserProps): ReactElement {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const [recentCourses] = useRecentCourses();

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <RowCard
        art="bullseye"
        title={t('search.fitsTitle')}
        subtitle={t('search.fitsSubtitle')}
        onPress={() => navigation.navigate('StrongestFits')}
      />
      {recentCourses.length > 0 && (
        <Section title={t('search.recent')}>
          {recentCourses.map(course => (
            <RowCard
              key={course.id}
              art={course.art}
              title={course.title}
              subtitle={course.providerName}
              onPress={() =>
                navigation.navigate('CourseDetail', { courseId: course.id })
              }
            />
          ))}
        </Section>
      )}
      <Section title={t('search.browse')}>
        {subjects.data ? (
          <Grid columnCount={2}>
            {subjects.data.items.map(subject => (
              <Card
                key={subject.code}
                onPress={() => onSelectSubject(subject.code)}
                style={styles.subject}
              >
                <ArtTile name={subject.art} />
                <View>
                  <ThemedText variant="subheading" maxFontSizeMultiplier={1.3}>
                    {subject.name}
                  </ThemedText>
                  <Footnote>
                    {t('course.count', { count: subject.courseCount })}
                  </Footnote>
                </View>
              </Card>
            ))}
          </Grid>
        ) : (
          <SectionFallback query={subjects} />
        )}
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.lg },
  subject: { flexGrow: 1, padding: spacing.md },
});
