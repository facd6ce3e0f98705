id: psychology
subject: Psychology
art: brain
brief: Study memory, crowds and sleep, then run an experiment on phones and revision.
skills: [empathy, problem_solving]
sector_ids: [care, education, science]
career_ids:
  - clinical-psychologist
  - sport-psychologist
  - counsellor
  - psychiatrist
  - mental-health-nurse
  - university-lecturer
host:
  name: Dr Novak
  role: Psychology lecturer
  art: man_scientist_medium_skin_tone
days:
  - title: Tricks of memory
    art: thought_balloon
    steps:
      - scene: Psychology isn’t mind reading. It’s the science of how people think, feel and act, and it often shows that common sense is wrong. Let’s begin with your memory.
      - read: Which words were hardest to recall?
        chart:
          style: line
          title: Recall of a 15-word list in our class
          unit: '% who remembered'
          points:
            - { label: Word 1, value: 80 }
            - { label: Word 4, value: 50 }
            - { label: Word 8, value: 30 }
            - { label: Word 12, value: 50 }
            - { label: Word 15, value: 90 }
        correct: The middle ones
        incorrect:
          - The first ones
          - The last ones
        explanation: Early words get rehearsed, and late ones are still fresh. These are the primacy and recency effects.
      - order: Put the stages of remembering in order.
        items:
          - Pay attention
          - Encode it
          - Store it
          - Retrieve it
        explanation: A lot of forgetting is really a failure at stage one. It never went in.
      - quiz: In a 1974 study, people watched a car crash on film. Some were asked how fast the cars “smashed”, others how fast they “hit”. What happened?
        correct: “Smashed” got higher speeds
        incorrect:
          - Both groups gave the same speed
          - “Hit” got higher speeds
        explanation: Loftus and Palmer showed that one word can change what witnesses report. It has shaped how police interview people.
      - sort: Which revision methods does research support?
        groups:
          Works well:
            - Testing yourself
            - Spreading practice over days
          Only feels good:
            - Rereading notes
            - Highlighting whole pages
        explanation: The effort of pulling something out of memory is what strengthens it.
      - write: Use today’s ideas to give a friend one revision tip.
        model_answer: Shut the book and write down what you remember, then do it again in two days. It feels harder than rereading, but retrieving it is what makes it stick.
        criteria:
          - Something they can do
          - The reason that it works
    ending: Memory is rebuilt, not replayed. Tomorrow you’ll learn how we know.
  - title: Design an experiment
    art: test_tube
    steps:
      - scene: A head teacher asks us whether phone alerts really harm revision. Everyone has an opinion. We’re going to get evidence.
      - quiz: Which is a hypothesis that you could test?
        correct: Students who get alerts will recall fewer words
        incorrect:
          - Phones are having a bad effect on young people
          - Teenagers ought to spend more of their time reading
        explanation: It says who, what changes and what you’ll measure, and it could turn out to be wrong.
      - sort: Sort your variables.
        groups:
          What we change:
            - Alerts on or off
          What we measure:
            - Words recalled
          What we keep the same:
            - The word list
            - Time to learn it
        explanation: They’re called the independent, dependent and control variables.
      - choice: You have 60 volunteers. How do you split them into two groups?
        best:
          text: Draw names from a hat
          outcome: Random allocation spreads good and poor memories across both groups.
        fair:
          text: Use two classes, as they’re already sorted
          outcome: It’s handy, but one class might be the top set.
        poor:
          text: Let them choose
          outcome: Keen revisers pick “no alerts”, so you can’t tell what caused the result.
      - read: Why doesn’t this survey already answer the question?
        document:
          title: School survey
          lines:
            - 'Heavy phone users: average grade 4'
            - 'Light phone users: average grade 6'
        correct: Something else could cause both
        incorrect:
          - The gap is too small to matter
          - Grades can’t be measured
        explanation: Correlation isn’t causation. Stress or poor sleep could lead to more scrolling and lower grades.
    ending: Your study is designed. First, though, a look at how other people sway us.
  - title: Following the crowd
    art: ewe
    steps:
      - scene: Would you give an answer that you knew was wrong, just because everyone else did? Most people say never. In the 1950s, Solomon Asch found that many do.
      - read: What does a single ally do?
        chart:
          style: bar
          title: Our class version of Asch’s line test
          unit: '% wrong answers'
          points:
            - { label: Alone, value: 1 }
            - { label: Group all wrong, value: 35 }
            - { label: One ally, value: 7 }
        correct: Removes most of the pressure
        incorrect:
          - Makes no real difference
          - Makes people conform more
        explanation: A group’s power depends on being unanimous. One person who speaks up frees the others.
      - choice: Someone collapses in a busy station. Everyone is glancing at each other.
        best:
          text: Point to one person and say, “You, call 999”
          outcome: She does, and three more people step in. You gave the responsibility to somebody.
        fair:
          text: Shout, “Somebody help!”
          outcome: Help comes slowly, as each person waits for another.
        poor:
          text: Assume that it’s fine, since nobody’s worried
          outcome: They’re all assuming the same from looking at you.
      - sort: Some classic studies wouldn’t be allowed today. Sort these plans for yours.
        groups:
          Ethical:
            - Get consent from students and parents
            - Let anyone stop at any time
          Not ethical:
            - Pin up scores with names
            - Send upsetting fake messages
        explanation: Every study goes to an ethics committee first. People matter more than results.
      - quiz: Asch tested only male American students. Why does that matter?
        correct: Other people might behave differently
        incorrect:
          - It makes the maths harder
          - It proves that his results were made up
        explanation: Psychologists always ask who was studied. Later research found that conformity varies between cultures and over time.
    ending: You’ve seen the pull of the group, and your study has ethical approval.
  - title: Sleep and stress
    art: crescent_moon
    steps:
      - scene: Some psychologists use research to help people directly. Meet Noor, a made-up client of 15 who dreads exams. We won’t label her. We’ll try to understand what keeps the worry going.
      - order: Trace her cycle, starting from the trigger.
        items:
          - She sees the exam timetable
          - She thinks, “I’ll fail”
          - She feels sick with nerves
          - She scrolls instead of revising
          - She falls further behind
        explanation: Avoiding brings quick relief but feeds the fear. Cognitive behavioural therapy looks for places to break the loop.
      - sort: Help her to tell thoughts from facts.
        groups:
          Fact:
            - I got 52% in the mock
            - The exam is in five weeks
          Thought:
            - I’m stupid
            - Everyone will laugh at me
        explanation: Thoughts can feel like facts. Noticing the difference lets you check them against evidence.
      - read: What can you fairly say?
        document:
          title: Noor’s diary
          lines:
            - 'Mon: slept 8 hours, worry 3 out of 10'
            - 'Tue: slept 5 hours, worry 8'
            - 'Wed: slept 6 hours, worry 7'
            - 'Thu: slept 9 hours, worry 2'
        correct: Less sleep goes with more worry
        incorrect:
          - Poor sleep is the cause of her worry
          - Her worry gets worse through the week
        explanation: They’re linked, but it could run either way, or both. Sleep is still a good thing to try changing.
      - write: A friend tells you that they feel like Noor. What could you say?
        model_answer: That sounds exhausting, and I’m glad that you told me. Shall we do ten minutes of revision together? If it keeps feeling this heavy, I’ll come with you to talk to a teacher.
        criteria:
          - Listens without judging
          - Offers a small step
          - Points to a trusted adult
    ending: You’ve thought like a clinical psychologist. Tomorrow your results come in.
  - title: Your results
    art: bar_chart
    steps:
      - scene: Sixty students have taken your memory test. This is the moment that researchers live for. It’s also when we’re most tempted to see what we want to see.
      - read: Which statement matches the data?
        chart:
          style: bar
          title: Average words recalled out of 20
          unit: words
          points:
            - { label: Alerts off, value: 14 }
            - { label: Alerts on, value: 11 }
        correct: The alerts group recalled 3 fewer on average
        incorrect:
          - Every student did worse with alerts
          - Alerts halve your memory
        explanation: An average describes a group. Some people with alerts still beat some without.
      - read: What does this suggest?
        document:
          title: Statistics printout
          lines:
            - 'Students in each group: 30'
            - 'Difference: 3 words'
            - If alerts had no effect, a gap this big would appear about 1 time in 100
        correct: It’s unlikely to be a fluke
        incorrect:
          - The hypothesis is proved for ever
          - Only 1 student in 100 was affected
        explanation: That figure is a p-value. Psychology degrees include a lot of statistics, because people vary so much.
      - choice: A reporter wants the headline “Phones destroy teen brains”.
        best:
          text: Offer an accurate line that’s still interesting
          outcome: She prints “Pings cost pupils three words in twenty”.
        fair:
          text: Refuse to talk to her until the paper is published
          outcome: She runs her own version without you.
        poor:
          text: Agree, as it will get attention
          outcome: Parents panic about something that you never measured.
      - order: Arrange your research report.
        items:
          - Introduction
          - Method
          - Results
          - Discussion
        explanation: The method must be detailed enough for someone else to repeat. A finding is trusted once it replicates.
      - write: Advise the head teacher.
        model_answer: Students who got alerts recalled three fewer words out of twenty, so silencing phones during revision is worth trying. We only tested word lists in one school, so we should check that it holds for real subjects.
        criteria:
          - The finding
          - A limitation
          - A recommendation
    ending: The school sets up phone-free study rooms, and asks you to test whether they work.
