- reference: FA0007
  title: Health and social care (foundation)
  sector: healthcare
  art: hospital
  level: 2
  duration_months: 8
  includes_degree: false
  summary: See whether caring suits you by helping in health and care settings.
  url: https://skillsengland.education.gov.uk/foundation-apprenticeships/FA0007-v1-1

- reference: ST0216
  title: Healthcare support worker
  sector: healthcare
  art: hospital
  level: 2
  duration_months: 8
  includes_degree: false
  summary: Help patients with everyday care as part of a nursing team.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0216-v1-3

- reference: ST0217
  title: Senior healthcare support worker
  sector: healthcare
  art: hospital
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Take on more clinical tasks in an area such as maternity or mental health.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0217-v1-6

- reference: ST0218
  title: Healthcare science assistant
  sector: healthcare
  art: lab_coat
  level: 2
  duration_months: 14
  includes_degree: false
  summary: Prepare samples and equipment in a hospital laboratory or clinic.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0218-v1-1

- reference: ST0220
  title: Healthcare science associate
  sector: healthcare
  art: drop_of_blood
  level: 4
  duration_months: 24
  includes_degree: false
  summary: Carry out the technical tests that help to diagnose patients.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0220-v1-1

- reference: ST0299
  title: Pharmacy services assistant
  sector: healthcare
  art: adhesive_bandage
  level: 2
  duration_months: 12
  includes_degree: false
  summary: Serve patients and help to get their prescriptions ready.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0299-v2-0

- reference: ST0300
  title: Pharmacy technician
  sector: healthcare
  art: adhesive_bandage
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Qualify to prepare and supply medicines and to explain how to take them.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0300-v2-0

- reference: ST0413
  title: Healthcare science practitioner
  sector: healthcare
  art: ear_with_hearing_aid
  level: 6
  duration_months: 36
  includes_degree: true
  summary: Earn a degree in an NHS specialism such as hearing, hearts or medical equipment.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0413-v1-1

- reference: ST0483
  title: Emergency contact handler
  sector: healthcare
  art: telephone_receiver
  level: 3
  duration_months: 12
  includes_degree: false
  summary: Take emergency calls and get the right help on its way.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0483-v1-2

- reference: ST0517
  title: Occupational therapist
  sector: healthcare
  art: manual_wheelchair
  level: 6
  duration_months: 48
  includes_degree: true
  summary: Qualify to help people manage daily life after illness or injury.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0517-v2-0

- reference: ST0519
  title: Physiotherapist
  sector: healthcare
  art: leg
  level: 6
  duration_months: 48
  includes_degree: true
  summary: Earn a physiotherapy degree while treating patients under supervision.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0519-v2-0

- reference: ST0542
  title: Oral health practitioner
  sector: healthcare
  art: toothbrush
  level: 4
  duration_months: 14
  includes_degree: false
  summary: Build on dental nursing to help patients prevent tooth and gum disease.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0542-v1-1

- reference: ST0567
  title: Paramedic
  sector: healthcare
  art: ambulance
  level: 6
  duration_months: 36
  includes_degree: true
  summary: Earn a paramedic degree while working on ambulances.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0567-v2-0

- reference: ST0568
  title: Psychological wellbeing practitioner
  sector: healthcare
  art: thought_balloon
  level: 6
  duration_months: 12
  includes_degree: false
  summary: Guide people through proven ways to manage anxiety and low mood.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0568-v2-0

- reference: ST0582
  title: Operating department practitioner
  sector: healthcare
  art: syringe
  level: 6
  duration_months: 48
  includes_degree: true
  summary: Join an operating theatre team and qualify while you work.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0582-v2-0

- reference: ST0599
  title: Dietitian
  sector: healthcare
  art: broccoli
  level: 6
  duration_months: 48
  includes_degree: true
  summary: Qualify to treat medical conditions through what people eat.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0599-v2-0

- reference: ST0600
  title: Hearing aid dispenser
  sector: healthcare
  art: ear_with_hearing_aid
  level: 5
  duration_months: 24
  includes_degree: false
  summary: Test adults’ hearing and fit their hearing aids.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0600-v2-0

- reference: ST0618
  title: Speech and language therapist
  sector: healthcare
  art: left_speech_bubble
  level: 6
  duration_months: 48
  includes_degree: true
  summary: Qualify to treat difficulties with speech, language and swallowing.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0618-v2-0

- reference: ST0619
  title: Diagnostic radiographer
  sector: healthcare
  art: x_ray
  level: 6
  duration_months: 36
  includes_degree: true
  summary: Learn to take the X-rays and scans that reveal injury and disease.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0619-v2-0

- reference: ST0620
  title: Therapeutic radiographer
  sector: healthcare
  art: x_ray
  level: 6
  duration_months: 36
  includes_degree: true
  summary: Learn to plan and give radiotherapy to people with cancer.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0620-v2-0

- reference: ST0627
  title: Ambulance support worker (emergency, urgent and non-urgent)
  sector: healthcare
  art: ambulance
  level: 3
  duration_months: 13
  includes_degree: false
  summary: Crew an ambulance and assist clinicians with patients.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0627-v1-0

- reference: ST0781
  title: Registered nurse degree
  sector: healthcare
  art: man_health_worker_medium_skin_tone
  level: 6
  duration_months: 48
  includes_degree: true
  summary: Become a registered nurse while earning a wage.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0781-v2-0

- reference: ST0827
  title: Nursing associate
  sector: healthcare
  art: man_health_worker_medium_skin_tone
  level: 5
  duration_months: 24
  includes_degree: false
  summary: Give hands-on care in a role between healthcare assistant and nurse.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0827-v2-0

- reference: ST0948
  title: Midwife
  sector: healthcare
  art: baby
  level: 6
  duration_months: 48
  includes_degree: true
  summary: Qualify as a midwife while employed in a maternity service.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0948-v2-0

- reference: ST1431
  title: Dental nurse
  sector: healthcare
  art: toothbrush
  level: 3
  duration_months: 18
  includes_degree: false
  summary: Train beside a dentist to become a registered dental nurse.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1431-v2-0
