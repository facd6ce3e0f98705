employer_id: pwc
title: The missing trainers
role: Audit associate
art: abacus
brief: Check whether a sportswear company’s accounts tell the truth about its year.
skills: [problem_solving, leadership]
career_ids:
  - auditor
  - accountant
  - accounting-technician
  - tax-adviser
  - management-consultant
host:
  name: Yusuf
  role: Audit manager
  art: man_office_worker_medium_dark_skin_tone
steps:
  - scene: 'Our client, Stride, says it made £500,000 profit in the year to 31 December. People will lend and invest because of that number. Auditors ask one thing all day: how do we know?'
  - sort: Start with the balance sheet. What does Stride own, and what does it owe?
    groups:
      Asset:
        - Trainers in the warehouse
        - Money that shops owe Stride
      Liability:
        - A bank loan
        - An unpaid electricity bill
    explanation: Assets bring money in later, and liabilities take it out. A company that wants to look healthy might overstate the first or hide the second.
  - read: By how much is stock overstated?
    document:
      title: Your stock count
      lines:
        - 'Racer: records 800, counted 800'
        - 'Court: records 1,200, counted 900'
        - 'Trail: records 450, counted 450'
        - Each pair cost Stride £40
    correct: £12,000
    incorrect:
      - £300
      - £36,000
    explanation: 300 missing pairs × £40. This is why auditors really do stand in cold warehouses counting boxes.
  - order: Rank this evidence of Stride’s cash, strongest first.
    items:
      - A letter sent to you directly by the bank
      - A bank statement that Stride photocopied
      - Stride’s own spreadsheet
      - The director saying that it’s all there
    explanation: Evidence is stronger when it’s independent, written down and hasn’t passed through the client’s hands.
  - read: Last year, December and January were both near 250. What should you test?
    chart:
      style: bar
      title: Sales recorded
      unit: £ thousand
      points:
        - { label: Oct, value: 210 }
        - { label: Nov, value: 230 }
        - { label: Dec, value: 520 }
        - { label: Jan, value: 40 }
    correct: Whether January’s sales were dated December
    incorrect:
      - Whether October’s sales were lower than usual
      - Whether prices went up before Christmas
    explanation: Pulling sales into the old year inflates its profit. Delivery notes show when the goods really left, which is called a cut-off test.
  - choice: You were right. The finance director smiles, calls it a timing thing and offers you cup final tickets.
    best:
      text: Decline, and tell Yusuf about both
      outcome: He backs you. An auditor’s opinion is worthless unless it’s independent.
    fair:
      text: Decline the tickets and keep the offer to yourself
      outcome: You stayed honest, but the team needed to know about that pressure.
    poor:
      text: Accept, but report the error anyway
      outcome: Now nobody can be sure of your judgement, and you’re taken off the audit.
  - write: Write up the sales finding for the audit file.
    model_answer: Delivery notes show that some sales dated December were sent out in January. They belong in next year’s accounts, so this year’s profit is too high. We’ve asked Stride to correct it.
    criteria:
      - Names the evidence
      - Explains the effect
      - Doesn’t guess at motives
ending: The company corrects its accounts, so its bank and investors see the true picture.
