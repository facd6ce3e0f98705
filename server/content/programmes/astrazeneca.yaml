employer_id: astrazeneca
title: Three molecules, one chance
role: Laboratory scientist
art: test_tube
brief: Test three possible asthma medicines on cells and decide which deserves more research.
skills: [problem_solving, resilience]
career_ids:
  - research-scientist
  - pharmacologist
  - laboratory-technician
  - biomedical-scientist
  - chemist
  - microbiologist
  - geneticist
host:
  name: Kofi
  role: Research scientist
  art: man_scientist_dark_skin_tone
steps:
  - scene: We have three compounds that might calm inflamed airways. Most ideas in this lab fail, and that’s fine. Our job is to find out which ones, quickly and honestly.
  - sort: Plan a fair test on dishes of lung cells.
    groups:
      Keep the same:
        - Number of cells in each dish
        - Temperature
        - Time before measuring
      Change:
        - Which compound is added
    explanation: Change one thing at a time. Otherwise you can’t tell what caused the result.
  - quiz: You need a solution ten times weaker than your stock. What do you mix with 1 ml of stock?
    correct: 9 ml of liquid
    incorrect:
      - 10 ml of liquid
      - 0.1 ml of liquid
    explanation: One part in a total of ten. Adding 10 ml would make it eleven times weaker, a classic first-week slip.
  - read: Which compound looks most promising?
    document:
      title: Results
      lines:
        - 'No compound: inflammation 100, cells alive 98%'
        - 'A: inflammation 92, cells alive 97%'
        - 'B: inflammation 41, cells alive 95%'
        - 'C: inflammation 8, cells alive 11%'
    correct: B
    incorrect:
      - C
      - A
    explanation: C only looks powerful because it kills the cells, and dead cells can’t be inflamed. B works and leaves them healthy.
  - choice: You repeat B three times. Two runs agree, but the third shows no effect.
    best:
      text: Record all three and investigate
      outcome: Your notes show that run three used an out-of-date chemical. A fresh repeat agrees with the first two.
    fair:
      text: Average the three runs and move on
      outcome: It’s honest, but the average hides a clue that something went wrong.
    poor:
      text: Delete the odd one, as it’s obviously wrong
      outcome: Dropping results that you dislike is misconduct. Patients’ safety rests on this data.
  - order: What lies ahead for a new medicine?
    items:
      - Laboratory safety studies
      - A small trial to check safety in people
      - Large trials to see if it works
      - Review by the medicines regulator
      - Doctors prescribe it, and monitoring goes on
    explanation: The journey often takes more than ten years. In the UK the regulator is the MHRA.
  - write: Write your conclusion. Claim only what the experiment shows.
    model_answer: Compound B cut inflammation by more than half in lung cells, and 95% of the cells survived. We don’t yet know if it’s safe or effective in people. Next we should test a range of doses.
    criteria:
      - Uses a number
      - States a limit
      - Suggests the next test
ending: Compound B moves on to the next round of tests. It’s years from a pharmacy, but it started at your bench.
